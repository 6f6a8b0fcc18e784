export const orderTables = `
  CREATE TABLE orders (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    customerName TEXT NOT NULL CHECK (length(customerName) BETWEEN 1 AND 60),
    customerKey TEXT NOT NULL,
    phone TEXT,
    pickupAt INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (
      status IN ('pending', 'confirmed', 'ready', 'completed', 'cancelled')
    ),
    notes TEXT NOT NULL CHECK (length(notes) <= 2000),
    createdAt INTEGER NOT NULL,
    confirmedAt INTEGER,
    readyAt INTEGER,
    closedAt INTEGER,
    closedTaxRate INTEGER,
    keptCents INTEGER NOT NULL DEFAULT 0 CHECK (keptCents >= 0),
    keptAt INTEGER,
    CHECK ((closedAt IS NOT NULL) = (status IN ('completed', 'cancelled'))),
    CHECK ((closedAt IS NULL) = (closedTaxRate IS NULL)),
    CHECK ((keptAt IS NULL) = (keptCents = 0))
  ) STRICT;
  CREATE INDEX ordersByClosing ON orders (closedAt, pickupAt);
  CREATE INDEX ordersByPickup ON orders (pickupAt);
  CREATE INDEX ordersByKeptDeposit ON orders (keptAt) WHERE keptAt IS NOT NULL;

  CREATE TABLE orderLines (
    orderNumber INTEGER NOT NULL REFERENCES orders,
    position INTEGER NOT NULL,
    itemId TEXT REFERENCES items,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    unitPriceCents INTEGER NOT NULL CHECK (unitPriceCents >= 0),
    taxable INTEGER NOT NULL CHECK (taxable IN (0, 1)),
    qty INTEGER NOT NULL CHECK (qty BETWEEN 1 AND 999),
    PRIMARY KEY (orderNumber, position)
  ) STRICT, WITHOUT ROWID;
`
