.phone-alert {
    position: absolute;
    top: 4px;
    left: 52px;
    width: calc(100% - 104px);
    z-index: 1;
    min-height: 48px;
    padding: 6px 14px;
    border: 0;
    border-radius: 14px;
    background: light-dark(#101828, #f2f4f7);
    color: light-dark(#ffffff, #101828);
    font:
        13px/18px system-ui,
        sans-serif;
    text-align: left;
    cursor: pointer;
}

.phone-alert::before {
    content: attr(data-title);
    font-weight: 600;
}

.phone-alert::after {
    content: attr(data-body);
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}
