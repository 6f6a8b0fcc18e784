export const menuTables = `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT NOT NULL UNIQUE,
    sortOrder INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    nameKey TEXT NOT NULL,
    categoryId TEXT REFERENCES categories ON DELETE SET NULL,
    priceCents INTEGER NOT NULL CHECK (priceCents BETWEEN 0 AND 99999999),
    unitCostCents INTEGER NOT NULL CHECK (unitCostCents BETWEEN 0 AND 99999999),
    taxable INTEGER NOT NULL CHECK (taxable IN (0, 1)),
    photoName TEXT,
    allergens TEXT NOT NULL CHECK (json_type(allergens) = 'array'),
    stockCount INTEGER,
    lowStockThreshold INTEGER NOT NULL CHECK (lowStockThreshold >= 0),
    availableToday INTEGER NOT NULL CHECK (availableToday IN (0, 1)),
    archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE stockMovements (
    id INTEGER PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES items,
    movedAt INTEGER NOT NULL,
    delta INTEGER NOT NULL,
    stockAfter INTEGER,
    reason TEXT NOT NULL
      CHECK (reason IN ('sale', 'edit', 'void', 'waste', 'count')),
    saleNumber INTEGER REFERENCES sales,
    CHECK ((saleNumber IS NULL) = (reason IN ('waste', 'count')))
  ) STRICT;
  CREATE INDEX stockMovementsByItem ON stockMovements (itemId);
  CREATE INDEX stockMovementsBySale ON stockMovements (saleNumber);
  CREATE INDEX stockMovementsByTime ON stockMovements (movedAt);
`
