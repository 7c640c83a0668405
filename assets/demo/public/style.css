* {
    box-sizing: border-box;
    margin: 0;
}

body {
    max-width: 46rem;
    margin: auto;
    padding: 0 1rem;
    background: #faf5ea;
    color: #2b2118;
    font: 1rem/1.4 system-ui, sans-serif;
}

header {
    padding: 2rem 0 1.5rem;
}

h1 {
    font: 2.25rem/1.2 Georgia, serif;
}

h2 {
    font-size: 1rem;
}

header p,
.products p,
footer {
    color: #6b5d4f;
}

button {
    min-height: 2.75rem;
    border: 1px solid #2b2118;
    border-radius: 2rem;
    background: none;
    color: inherit;
    font: 600 0.9rem system-ui, sans-serif;
}

button:active {
    opacity: 0.6;
}

.notice {
    margin-bottom: 1.5rem;
    padding: 0.75rem 1rem;
    border-radius: 0.75rem;
    background: #dfecd3;
    color: #274417;
}

.products {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(max(8.5rem, 30%), 1fr));
    gap: 1.75rem 1rem;
    padding: 0;
}

.products li {
    display: flex;
    flex-direction: column;
}

.products svg {
    margin-bottom: 0.6rem;
    border-radius: 1rem;
    background: #f0e6d2;
    color: var(--color);
}

.products p {
    flex: 1;
    margin-bottom: 0.6rem;
    font-size: 0.85rem;
}

.cart {
    position: sticky;
    bottom: 1rem;
    display: grid;
    gap: 0.4rem;
    margin-top: 1.5rem;
    padding: 1rem;
    border-radius: 1.25rem;
    background: #2b2118;
    color: #faf5ea;
}

.cart p {
    display: flex;
    justify-content: space-between;
}

.cart button {
    margin-top: 0.4rem;
    background: #f2b544;
    color: #2b2118;
}

footer {
    padding: 2rem 0;
    font-size: 0.8rem;
    text-align: center;
}
