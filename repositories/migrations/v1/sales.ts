export const saleTables = `
  CREATE TABLE sales (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    createdAt INTEGER NOT NULL,
    subtotalCents INTEGER NOT NULL CHECK (subtotalCents >= 0),
    taxRate INTEGER NOT NULL CHECK (taxRate BETWEEN 0 AND 20000),
    taxCents INTEGER NOT NULL CHECK (taxCents >= 0),
    totalCents INTEGER NOT NULL CHECK (totalCents <= 99999999),
    method TEXT NOT NULL
      CHECK (method IN ('cash', 'card', 'tap_to_pay', 'other')),
    tenderedCents INTEGER CHECK (tenderedCents >= totalCents),
    receiptPhone TEXT,
    status TEXT NOT NULL CHECK (status IN ('completed', 'voided')),
    orderNumber INTEGER REFERENCES orders,
    editedAt INTEGER,
    note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 2000),
    revision INTEGER NOT NULL DEFAULT 0,
    CHECK (totalCents = subtotalCents + taxCents),
    CHECK ((tenderedCents IS NOT NULL) = (method = 'cash'))
  ) STRICT;
  CREATE INDEX salesByTime ON sales (createdAt);
  CREATE INDEX salesByTotal ON sales (totalCents);
  CREATE INDEX salesByMethod ON sales (method);
  CREATE INDEX salesRevised ON sales (number) WHERE revision > 0;
  CREATE UNIQUE INDEX salesByOrder ON sales (orderNumber)
    WHERE orderNumber IS NOT NULL;

  CREATE TABLE saleLines (
    saleNumber INTEGER NOT NULL REFERENCES sales,
    position INTEGER NOT NULL,
    itemId TEXT REFERENCES items,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    unitPriceCents INTEGER NOT NULL CHECK (unitPriceCents >= 0),
    unitCostCents INTEGER NOT NULL CHECK (unitCostCents >= 0),
    taxable INTEGER NOT NULL CHECK (taxable IN (0, 1)),
    qty INTEGER NOT NULL CHECK (qty BETWEEN 1 AND 999),
    PRIMARY KEY (saleNumber, position)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX saleLinesByName ON saleLines (name);

  CREATE TABLE saleRevisions (
    saleNumber INTEGER NOT NULL REFERENCES sales,
    revision INTEGER NOT NULL CHECK (revision > 0),
    revisedAt INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('edit', 'void')),
    reason TEXT NOT NULL CHECK (length(reason) <= 2000),
    saleBefore TEXT NOT NULL CHECK (json_type(saleBefore) = 'object'),
    stockMoved TEXT NOT NULL CHECK (json_type(stockMoved) = 'array'),
    PRIMARY KEY (saleNumber, revision)
  ) STRICT;

  CREATE TABLE payments (
    id INTEGER PRIMARY KEY,
    paidAt INTEGER NOT NULL,
    kind TEXT NOT NULL
      CHECK (kind IN ('sale', 'deposit', 'refund', 'correction')),
    method TEXT NOT NULL
      CHECK (method IN ('cash', 'card', 'tap_to_pay', 'other')),
    amountCents INTEGER NOT NULL CHECK (amountCents <> 0),
    saleNumber INTEGER REFERENCES sales,
    orderNumber INTEGER REFERENCES orders,
    CHECK (coalesce(saleNumber, orderNumber) IS NOT NULL),
    CHECK (kind = 'correction' OR (kind = 'refund') = (amountCents < 0))
  ) STRICT;
  CREATE INDEX paymentsByTime ON payments (paidAt);
  CREATE INDEX paymentsBySale ON payments (saleNumber);
  CREATE INDEX paymentsByOrder ON payments (orderNumber)
    WHERE orderNumber IS NOT NULL;
`
