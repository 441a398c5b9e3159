// The demo company's banner pictures: Bristol, and a bicycle.
import { balloon, bicycle, boat, cloud, house, picture, repeat, sun } from './shapes.mjs';

const tower = (x) => `
    <path transform="translate(${x} 0)" fill="#3B2A63" fill-rule="evenodd"
        d="M-36 520V392h8l9-132h-6v-12h50v12h-6l9 132h8V520ZM-9 386v-58a9 14 0 0 1 18 0v58Z"/>`;

const hanger = (index) => {
    const along = (index + 1) / 26;
    return `M${470 + 560 * along} ${262 + 464 * along * (1 - along)}V390`;
};

export const gorge = picture(
    ['#5B6EE1', '#E9A0C0', '#FFD9A0'],
    `${sun({ x: 880, y: 345 })}${cloud({ x: 90, y: 230 })}${cloud({ x: 1010, y: 190, scale: 0.8 })}
    ${balloon({ x: 730, y: 140, scale: 1.45, colors: ['#E4572E', '#FFE8B8'] })}
    ${balloon({ x: 900, y: 200, scale: 0.75, colors: ['#1B998B', '#FFF'] })}
    ${balloon({ x: 570, y: 185, scale: 0.55, colors: ['#FFC145', '#E4572E'] })}
    ${balloon({ x: 345, y: 200, scale: 0.4, colors: ['#4F46E5', '#FFF'] })}
    <path d="M0 420q260-50 480 20t360 30 360-50V660H0Z" fill="#C287B8"/>
    <path d="M300 500q260-30 440 40 160-70 460-50V660H300Z" fill="#8C62A6"/>
    <path d="M742 540q-70 30-20 56t-70 64h250q-10-50-100-72t-60-48Z" fill="#FFDDB0"/>
    <path d="${repeat(25, hanger)}" stroke="#3B2A63" stroke-width="2.5"/>
    <path d="M290 388q110-36 180-126q280 232 560 0q70 90 180 126" fill="none" stroke="#3B2A63" stroke-width="6"/>
    <path d="M200 393H1200" stroke="#3B2A63" stroke-width="11"/>${tower(470)}${tower(1030)}
    <path d="M0 350q90-40 170-4t150 30 120 70q80 0 100 70t110 144H0ZM1200 370q-90 10-130 76-80 0-100 80t-80 134h310Z" fill="#2A2152"/>`,
);

export const tourer = picture(
    ['#7FD0C7', '#D7EFD0', '#FFF0C2'],
    `${sun({ x: 860, y: 290, scale: 1.5 })}${cloud({ x: 200, y: 200 })}${cloud({ x: 560, y: 110, scale: 0.7 })}
    <path d="M0 330q200-90 420 0t420 70 360-50V660H0Z" fill="#9CCFAE"/>
    <path d="M0 380q240-50 480 50t720 10V660H0Z" fill="#6DB596"/>
    <path d="M0 480q300 0 560 70t640 20V660H0Z" fill="#1F6B5C"/>
    ${bicycle({ x: 680, y: 462, scale: 1.18, color: '#E4572E' })}`,
);

const PAINTS = ['#F28F8F', '#FFD166', '#7FD1B9', '#8FB8F2', '#FFF3DF', '#C9A7EB', '#F9A35B'];

const terrace = ({ x, y, count, firstPaint }) =>
    repeat(count, (index) =>
        house({ x: x + index * 100, y: y - index * 11, color: PAINTS[(firstPaint + index) % PAINTS.length] }),
    );

const ripple = (index) => `M${(index * 263) % 1150} ${535 + ((index * 47) % 115)}h${40 + (index % 3) * 25}`;

export const harbour = picture(
    ['#4E9BE8', '#A9DAF7', '#EAF7FF'],
    `${cloud({ x: 130, y: 210, scale: 1.1 })}${cloud({ x: 590, y: 90, scale: 0.9 })}
    <path d="M0 380q300-40 520-130t680-90V520H0Z" fill="#6FB88A"/>
    ${terrace({ x: 700, y: 225, count: 5, firstPaint: 3 })}
    ${terrace({ x: 540, y: 355, count: 7, firstPaint: 0 })}
    ${repeat(17, (bush) => `<circle cx="${bush * 75}" cy="${505 - bush * 1.5 + (bush % 3) * 9}" r="56" fill="${bush % 2 ? '#2F7D5B' : '#3C9169'}"/>`)}
    <path d="M0 492H1200V660H0Z" fill="#1F5C99"/><path d="M0 496H1200" stroke="#44506B" stroke-width="16"/>
    <path d="${repeat(16, ripple)}" stroke="#A9DAF7" stroke-width="5" opacity="0.3"/>
    ${boat({ x: 1040, y: 570, scale: 0.95 })}`,
);
