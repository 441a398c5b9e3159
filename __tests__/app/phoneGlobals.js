// Gives the tests a phone's globals in place of Node's.
import { request } from 'node:http';

const HERMES_LACKS = [
    [globalThis, ['Buffer', 'crypto', 'ReadableStream', 'structuredClone', 'TextDecoder']],
    [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
    [Intl, ['supportedValuesOf']],
    [Array.prototype, ['toSorted']],
];

for (const [owner, names] of HERMES_LACKS) {
    names.forEach((name) => delete owner[name]);
}

globalThis.self = globalThis;

// An app's timers and connections end with it, whereas Node's would keep Jest waiting.
const { setTimeout } = globalThis;
globalThis.setTimeout = (...args) => setTimeout(...args).unref();

// As much of it as Firestore's React Native build uses.
globalThis.XMLHttpRequest = class {
    readyState = 0;
    status = 0;
    responseText = '';

    advanceTo(readyState) {
        this.readyState = readyState;
        this.onreadystatechange?.();
    }

    open(method, url) {
        // The emulator drops a connection that is used again, so each request has its own.
        this.outgoing = request(url, { method, agent: false }, (incoming) => {
            this.status = incoming.statusCode;
            this.headers = incoming.headers;
            this.advanceTo(2);
            incoming.setEncoding('utf8');
            incoming.on('data', (text) => {
                this.responseText += text;
                this.advanceTo(3);
            });
            incoming.on('close', () => this.advanceTo(4));
        });
        this.outgoing.on('socket', (socket) => socket.unref());
        this.outgoing.on('error', () => this.advanceTo(4));
    }

    setRequestHeader(name, value) {
        this.outgoing.setHeader(name, value);
    }

    send(body) {
        this.outgoing.end(body);
    }

    abort() {
        this.outgoing.destroy();
    }

    getAllResponseHeaders() {
        return '';
    }

    getResponseHeader(name) {
        return this.headers?.[name.toLowerCase()] ?? null;
    }
};
