// The parts that the demo company's banner pictures are drawn from, as SVG.

export const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const placed = ({ x, y, scale = 1 }, parts) =>
    `<g transform="translate(${x} ${y}) scale(${scale})">${parts}</g>`;

export const picture = (sky, parts) => `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="660" stroke-linecap="round" stroke-linejoin="round">
        <linearGradient id="sky" x2="0" y2="0.8">
            ${repeat(sky.length, (index) => `<stop offset="${index / (sky.length - 1)}" stop-color="${sky[index]}"/>`)}
        </linearGradient>
        <rect width="1200" height="660" fill="url(#sky)"/>
        ${parts}
    </svg>`;

export const sun = (place) =>
    placed(
        place,
        repeat(3, (ring) => `<circle r="${70 + ring * 55}" fill="#FFF6DC" opacity="${ring ? 0.2 : 1}"/>`),
    );

export const cloud = (place) =>
    placed(place, '<path d="M0 0h150M45 -20h80" stroke="#FFF" stroke-width="30" opacity="0.6"/>');

export const balloon = ({ colors, ...place }) =>
    placed(
        place,
        `<path d="M-10 66l3 18M10 66l-3 18" stroke="#4A2F45" stroke-width="2"/>
        <rect x="-9" y="82" width="18" height="14" rx="3" fill="#4A2F45"/>
        ${repeat(
            3,
            (gore) => `<path transform="scale(${[1, 0.68, 0.26][gore]} 1)" fill="${colors[gore % 2]}"
            d="M-12 68C-22 48-54 28-54-6a54 54 0 0 1 108 0C54 28 22 48 12 68Z"/>`,
        )}`,
    );

const wheel = (x) =>
    placed(
        { x, y: 0 },
        `${repeat(14, (spoke) => `<path d="M-92 0H92" transform="rotate(${(spoke * 180) / 14})" stroke="#1F2F3A" stroke-width="0.8"/>`)}
        <circle r="100" stroke="#1F2F3A" stroke-width="9"/>
        <circle r="94" stroke="#F3DDB3" stroke-width="5"/>
        <circle r="90" stroke="#1F2F3A" stroke-width="3"/>
        <circle r="9" fill="#1F2F3A"/>`,
    );

/** Placed by its rear hub. */
export const bicycle = ({ color, ...place }) =>
    placed(
        place,
        `<g fill="none">
            ${wheel(0)}${wheel(304)}
            <path d="M79-134l-11-36M246-152l-7-22 24-7h20c28 0 28 42 0 42h-10M0-11l124 4M0 11l120 34" stroke="#1F2F3A" stroke-width="6"/>
            <path d="M0 0l81-126 43 145ZM81-126l168-14M124 19l132-136M246-150l30 92q10 34 28 58" stroke="${color}" stroke-width="10"/>
            <circle cx="124" cy="19" r="24" stroke="#1F2F3A" stroke-width="7"/>
            <path d="M124 19l30 40m-12 0h26" stroke="#1F2F3A" stroke-width="7"/>
            <path d="M40-181q18-4 34 1l28 2q4 7-8 8l-36 3q-20-2-18-14Z" fill="#7A3E22" stroke="#7A3E22" stroke-width="3"/>
        </g>`,
    );

export const house = ({ color, ...place }) =>
    placed(
        place,
        `<rect x="66" y="-40" width="13" height="32" fill="#B4694E"/>
        <path d="M-3 1l13-27h80l13 27Z" fill="#44506B"/>
        <rect width="100" height="240" fill="${color}"/>
        ${repeat(
            3,
            (
                pane,
            ) => `<rect x="${17 + (pane % 2) * 43}" y="${20 + Math.floor(pane / 2) * 58}" width="23" height="34"
            fill="#39507A" stroke="#FFF" stroke-width="4"/>`,
        )}
        <path d="M59 134V90a12 12 0 0 1 25 0v44Z" fill="#2B3550"/>`,
    );

export const boat = (place) =>
    placed(
        place,
        `<path d="M4-12V-150Q62-84 74-12ZM-6-12V-122L-62-12Z" fill="#FFF"/>
        <path d="M-76 0H88L64 26H-54Z" fill="#E4572E"/>`,
    );
