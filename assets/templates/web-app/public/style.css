:root {
    color-scheme: light dark;
    font: 16px/1.5 system-ui, sans-serif;
}

body {
    max-width: 36rem;
    margin: 0 auto;
    padding: 1rem;
}

form {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    padding: 0.5rem 0;
}

input,
button {
    box-sizing: border-box;
    min-height: 44px;
    padding: 0 1rem;
    border: 1px solid #8886;
    border-radius: 6px;
    font: inherit;
}

input,
.note p {
    flex: 1;
    min-width: 0;
    margin: 0;
    overflow-wrap: anywhere;
}

.note {
    border-bottom: 1px solid #8884;
}
