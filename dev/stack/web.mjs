// Bundles the browser entry and serves it. A `build` cookie picks `development` or `production`.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, relative } from 'node:path';
import { context } from 'esbuild';
import { API_KEY, HOST, PROJECT_ID } from './settings.mjs';

const TYPES = {
    '.js': 'text/javascript; charset=utf-8',
    '.css': 'text/css',
    '.png': 'image/png',
    '.ttf': 'font/ttf',
};

const bundlerFor = (build, ports) =>
    context({
        entryPoints: ['dev/browser/main.js'],
        outdir: `build/${build}`,
        publicPath: `/build/${build}`,
        bundle: true,
        write: false,
        minify: build === 'production',
        logLevel: 'error',
        jsx: 'automatic',
        alias: { 'react-native': 'react-native-web' },
        resolveExtensions: ['.web.js', '.js', '.json'],
        loader: { '.js': 'jsx', '.png': 'file', '.ttf': 'file' },
        define: {
            __DEV__: String(build === 'development'),
            global: 'globalThis',
            'process.env.NODE_ENV': JSON.stringify(build),
            'process.env.EMULATORS': JSON.stringify({
                projectId: PROJECT_ID,
                apiKey: API_KEY,
                host: HOST,
                ports,
            }),
        },
    });

/** With `rebuilds`, each page load picks up changed source files. */
export const startWeb = async ({ ports, defaultBuild, rebuilds }) => {
    const bundlers = {
        development: await bundlerFor('development', ports),
        production: await bundlerFor('production', ports),
    };
    const files = new Map();
    const bundle = async (build) => {
        if (rebuilds || !files.has(`/build/${build}/main.js`)) {
            const { outputFiles } = await bundlers[build].rebuild();
            outputFiles.forEach((file) => files.set(`/${relative('.', file.path)}`, file));
        }
    };

    const sendFile = (file, request, response) => {
        const headers = {
            'content-type': TYPES[extname(file.path)],
            'cache-control': 'no-cache',
            etag: `"${file.hash}"`,
        };
        const isFresh = request.headers['if-none-match'] === headers.etag;
        response.writeHead(isFresh ? 304 : 200, headers).end(isFresh ? undefined : file.contents);
    };

    const sendPage = async (request, response) => {
        const build = request.headers.cookie?.match(/build=(development|production)/)?.[1] ?? defaultBuild;
        try {
            await bundle(build);
            const page = readFileSync('dev/browser/page.html', 'utf8').replaceAll('{build}', build);
            response.writeHead(200, { 'content-type': 'text/html' }).end(page);
        } catch (error) {
            response.writeHead(500, { 'content-type': 'text/plain' }).end(error.message);
        }
    };

    await bundle(defaultBuild);
    const server = createServer((request, response) => {
        const file = files.get(request.url);
        return file ? sendFile(file, request, response) : sendPage(request, response);
    });
    await once(server.listen(ports.web, HOST), 'listening');
    return {
        stop: async () => {
            server.close().closeAllConnections();
            await Promise.all(Object.values(bundlers).map((bundler) => bundler.dispose()));
        },
    };
};
