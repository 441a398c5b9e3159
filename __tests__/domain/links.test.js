import { splitLinks } from '../../functions/domain/links';

test.each([
    ['See (https://example.com/rota?week=2).', ['https://example.com/rota?week=2']],
    [
        'https://example.com/Kiln_(pottery), or Http://example.org!',
        ['https://example.com/Kiln_(pottery)', 'Http://example.org'],
    ],
    ['请看https://example.com/排班。谢谢', ['https://example.com/排班']],
    ['Not tel:999, javascript:go() or https://', []],
])('the web addresses in %j', (written, addresses) => {
    const parts = splitLinks(written);
    expect(parts.filter(({ isLink }) => isLink).map(({ text }) => text)).toEqual(addresses);
    expect(parts.map(({ text }) => text).join('')).toBe(written);
});
