CREATE TABLE products (
    sku TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    price_cents INTEGER NOT NULL CHECK (price_cents >= 0),
    color TEXT NOT NULL
);

CREATE TABLE orders (
    id INTEGER PRIMARY KEY,
    placed_at TEXT NOT NULL DEFAULT CURRENT_TIMESTAMP,
    total_cents INTEGER NOT NULL
);

CREATE TABLE order_items (
    order_id INTEGER NOT NULL REFERENCES orders (id),
    sku TEXT NOT NULL REFERENCES products (sku),
    quantity INTEGER NOT NULL CHECK (quantity > 0),
    PRIMARY KEY (order_id, sku)
);

INSERT INTO products VALUES
    ('TEA-01', 'Assam breakfast', 'Malty and strong. 100 g.', 750, '#b4532a'),
    ('TEA-02', 'Jasmine green', 'Light and floral. 80 g.', 890, '#5f8a4c'),
    ('TEA-03', 'Masala chai', 'Cardamom and ginger. 100 g.', 820, '#c98a1b'),
    ('MUG-01', 'Stoneware mug', 'Holds 350 ml.', 1400, '#3f6f8f'),
    ('POT-01', 'Iron teapot', 'Serves four.', 3900, '#44403c'),
    ('JAR-01', 'Wild honey', 'From hill flowers. 250 g.', 640, '#d9a321');
