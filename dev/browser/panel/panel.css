.panel {
    --line: light-dark(#d0d5dd, #333a48);
    --accent: light-dark(#4f46e5, #a5b4fc);
    display: flex;
    flex-direction: column;
    gap: 20px;
    height: 100%;
    overflow-y: auto;
    font:
        13px/1.4 Roboto,
        system-ui,
        sans-serif;
    color: light-dark(#475467, #bcc3cf);

    header {
        display: flex;
        align-items: center;
        justify-content: space-between;
    }

    section {
        display: grid;
        gap: 6px;
    }

    h2,
    p {
        margin: 0;
        font-size: 12px;
    }

    strong {
        color: light-dark(#101828, #f2f4f7);
    }

    button,
    a {
        padding: 8px 12px;
        border: 1px solid var(--line);
        border-radius: 8px;
        background: light-dark(#fff, #161b26);
        color: inherit;
        font: inherit;
        text-align: left;
        text-decoration: none;
        cursor: pointer;

        &:hover,
        &[aria-pressed='true'] {
            border-color: var(--accent);
            color: var(--accent);
        }
    }

    .entry {
        display: grid;
    }

    .choices {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
    }

    iframe {
        flex: 1;
        border: 1px solid var(--line);
        border-radius: 24px;
    }
}
