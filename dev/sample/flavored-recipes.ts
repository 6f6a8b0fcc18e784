import { BUTTERY, type Recipe } from '@/dev/sample/house-recipes'

const TRACKED = { stockCount: 10, lowStockThreshold: 3 }

const BAKES: Omit<Recipe, 'allergens' | 'popularity'>[] = [
  {
    name: 'Danish',
    category: 'Pastries',
    icon: 'moon-cake',
    priceCents: 400,
    unitCostCents: 95,
    ...TRACKED,
  },
  {
    name: 'Cruffin',
    category: 'Pastries',
    icon: 'croissant',
    priceCents: 475,
    unitCostCents: 115,
    ...TRACKED,
  },
  {
    name: 'Cruller',
    category: 'Pastries',
    icon: 'doughnut',
    priceCents: 275,
    unitCostCents: 55,
    ...TRACKED,
  },
  {
    name: 'Waffle',
    category: 'Pastries',
    icon: 'waffle',
    priceCents: 450,
    unitCostCents: 90,
  },
  {
    name: 'Babka',
    category: 'Bread',
    icon: 'bread',
    priceCents: 1100,
    unitCostCents: 280,
    ...TRACKED,
  },
  {
    name: 'Brioche Bun',
    category: 'Bread',
    icon: 'bagel',
    priceCents: 325,
    unitCostCents: 70,
    ...TRACKED,
  },
  {
    name: 'Cheesecake Slice',
    category: 'Cakes',
    icon: 'shortcake',
    priceCents: 625,
    unitCostCents: 170,
  },
  {
    name: 'Tartlet',
    category: 'Cakes',
    icon: 'pie',
    priceCents: 525,
    unitCostCents: 140,
  },
  {
    name: 'Cupcake',
    category: 'Cakes',
    icon: 'cupcake',
    priceCents: 375,
    unitCostCents: 85,
    ...TRACKED,
  },
  {
    name: 'Shortbread',
    category: 'Cookies',
    icon: 'cookie',
    priceCents: 225,
    unitCostCents: 45,
  },
  {
    name: 'Whoopie Pie',
    category: 'Cookies',
    icon: 'cookie',
    priceCents: 325,
    unitCostCents: 75,
  },
]

const FLAVORS = [
  { name: 'Almond', extraCents: 50, allergens: ['Tree nuts'] },
  { name: 'Apricot', extraCents: 25, allergens: [] },
  { name: 'Blackberry', extraCents: 25, allergens: [] },
  { name: 'Cardamom', extraCents: 0, allergens: [] },
  { name: 'Cherry', extraCents: 25, allergens: [] },
  { name: 'Dark Chocolate', extraCents: 25, allergens: ['Soy'] },
  { name: 'Espresso', extraCents: 25, allergens: [] },
  { name: 'Fig and Honey', extraCents: 50, allergens: [] },
  { name: 'Lemon', extraCents: 0, allergens: [] },
  { name: 'Maple Pecan', extraCents: 50, allergens: ['Tree nuts'] },
  { name: 'Matcha', extraCents: 50, allergens: [] },
  { name: 'Peach', extraCents: 25, allergens: [] },
  { name: 'Pistachio', extraCents: 75, allergens: ['Tree nuts'] },
  { name: 'Raspberry', extraCents: 25, allergens: [] },
  { name: 'Salted Caramel', extraCents: 25, allergens: [] },
  { name: 'Tahini', extraCents: 25, allergens: ['Sesame'] },
]

/** Every bake in every flavor, to fill the menu of a large bakery. */
export const FLAVORED_RECIPES = BAKES.flatMap((bake) =>
  FLAVORS.map((flavor, index): Recipe => ({
    ...bake,
    name: `${flavor.name} ${bake.name}`,
    priceCents: bake.priceCents + flavor.extraCents,
    allergens: [...BUTTERY, ...flavor.allergens],
    popularity: 1 + (index % 2),
  })),
)
