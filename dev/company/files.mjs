// Files in the shape in which the app sends them.

export const fileOf = (content, name = 'import.csv') => ({
    name,
    data: Buffer.from(content).toString('base64'),
});

/** Cells are joined as they are, so one with a comma brings its own quotation marks. */
export const csvFile = (rows, name) => fileOf(rows.map((cells) => cells.join(',')).join('\n'), name);
