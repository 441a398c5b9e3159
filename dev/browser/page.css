@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
    color-scheme: light dark;
}

body {
    margin: 0;
    background: light-dark(#e9ebf0, #05070d);
}

/* A multiline input grows with its text, as on a phone. */
textarea {
    field-sizing: content;
}

#phone {
    position: fixed;
    inset: 0;
    display: flex;
}

#panel {
    display: none;
}

@media (min-width: 900px) {
    /* Sheets are added to the body beside the app. The transform keeps them inside the phone's frame too. */
    body > div,
    body > #phone {
        position: fixed;
        inset: 16px auto 16px calc(50% - 400px);
        width: 390px;
        max-height: 844px;
        margin: auto 0;
        border-radius: 24px;
        overflow: hidden;
        transform: translateZ(0);
    }

    body > div:empty {
        display: none;
    }

    #phone {
        box-shadow:
            0 0 0 1px light-dark(#d0d5dd, #333a48),
            0 16px 40px rgb(16 24 40 / 14%);
    }

    #panel {
        position: fixed;
        inset: 16px auto 16px calc(50% + 14px);
        display: block;
        width: 390px;
        max-height: 844px;
        margin: auto 0;
    }
}
