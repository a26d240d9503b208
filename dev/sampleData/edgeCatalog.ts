import { FIELD_BOUNDS } from '@/core/bounds';
import type { MaterialInput } from '@/core/materials';
import type { ProductInput } from '@/core/products';

/** Minor units. ISO 4217 gives the rupiah two decimals. */
export const THOUSAND_RUPIAH = 100_000;
export const MILLION_RUPIAH = 1_000 * THOUSAND_RUPIAH;

const MATERIAL_COUNT = 40;

const TWENTY_TAGS = [
  'naturally dyed and woven on a floor loom',
  ...'batik bridal brocade ceremonial cotton export fabric festival fragile gold heirloom'.split(
    ' ',
  ),
  ...'imported indigo limited premium seasonal silk wholesale 絹織物'.split(' '),
];

function buildMaterialInput(name: string, fields: Partial<MaterialInput>): MaterialInput {
  return {
    name,
    unitPrice: 45 * THOUSAND_RUPIAH,
    priceBaseQuantity: 1,
    unitLabel: 'pcs',
    stock: 100,
    tags: [],
    photos: [],
    ...fields,
  };
}

function buildProductInput(name: string, fields: Partial<ProductInput>): ProductInput {
  return {
    name,
    photos: [],
    materialLines: [],
    hourlyRate: 75 * THOUSAND_RUPIAH,
    productionMinutes: 60,
    otherCosts: [],
    sellingPrice: 250 * THOUSAND_RUPIAH,
    finishedStock: 3,
    ...fields,
  };
}

const BOUNDARY_MATERIALS = {
  silk: buildMaterialInput(
    'Handwoven Palembang songket silk with gold-wrapped thread, extra wide, grade AAA',
    {
      unitPrice: 1_250 * MILLION_RUPIAH,
      priceBaseQuantity: 12.5,
      unitLabel: 'ceremonial arm spans',
      stock: 1234.567891,
      lowStockThreshold: 5_000,
      tags: TWENTY_TAGS,
    },
  ),
  paper: buildMaterialInput(
    '美濃手漉き和紙・楮百パーセント・草木染め桜色・特厚口（金箔入り限定品）',
    { unitLabel: '枚', stock: 2, tags: ['和紙', '伝統工芸'] },
  ),
  gold: buildMaterialInput('Gold bar', {
    unitPrice: 2_345 * MILLION_RUPIAH,
    unitLabel: 'kg',
    stock: 0,
  }),
  beads: buildMaterialInput('Seed beads', {
    unitPrice: 1,
    priceBaseQuantity: 1_000,
    stock: FIELD_BOUNDS.quantity,
  }),
  unbroken: buildMaterialInput('W'.repeat(FIELD_BOUNDS.nameLength), { stock: 0.000001 }),
  markup: buildMaterialInput('=Ribbon <b>"crème"</b> & lace, 1/4″ 🎀', { stock: 5 }),
  free: buildMaterialInput('X', { unitPrice: 0, unitLabel: '', stock: 1 }),
};

const NUMBERED_MATERIALS = Array.from(
  { length: MATERIAL_COUNT - Object.keys(BOUNDARY_MATERIALS).length },
  (_, index): [string, MaterialInput] => [
    `floss-${index}`,
    buildMaterialInput(`Embroidery floss no. ${index + 1}`, {
      unitLabel: 'skeins',
      stock: index * 2,
    }),
  ],
);

/** 40 materials by id. */
export const EDGE_MATERIALS: Record<string, MaterialInput> = {
  ...BOUNDARY_MATERIALS,
  ...Object.fromEntries(NUMBERED_MATERIALS),
};

/** 10 products by id, which is the free limit. */
export const EDGE_PRODUCTS: Record<string, ProductInput> = {
  'bridal-set': buildProductInput(
    'Ceremonial bridal songket set with matching shawl, headdress and embroidered fan',
    {
      materialLines: Object.keys(EDGE_MATERIALS).map((materialId) => ({
        materialId,
        quantity: 1.25,
      })),
      productionMinutes: FIELD_BOUNDS.productionMinutes,
      otherCosts: [
        {
          label: 'Insured door-to-door courier with climate-controlled crate and customs handling',
          amount: 1_100 * MILLION_RUPIAH,
        },
        { label: '桐箱', amount: 850 * THOUSAND_RUPIAH },
      ],
      sellingPrice: 9_876 * MILLION_RUPIAH,
      finishedStock: 0,
    },
  ),
  crown: buildProductInput('Gold crown', {
    materialLines: [{ materialId: 'gold', quantity: 2 }],
    sellingPrice: 1_500 * MILLION_RUPIAH,
  }),
  lantern: buildProductInput(
    '美濃和紙の手作り行灯・桜と流水の透かし模様・組子細工の木枠付き（特大）',
    {
      materialLines: [{ materialId: 'paper', quantity: 12 }],
      sellingPrice: 3_750 * THOUSAND_RUPIAH,
      finishedStock: 0,
    },
  ),
  unbroken: buildProductInput('M'.repeat(FIELD_BOUNDS.nameLength), {
    materialLines: [{ materialId: 'silk', quantity: 0.333333 }],
  }),
  markup: buildProductInput('+Bow <i>"déjà vu"</i> & pin, large 🎀', {
    materialLines: [{ materialId: 'markup', quantity: 2 }],
  }),
  giveaway: buildProductInput('Free sample', { sellingPrice: 0 }),
  'break-even': buildProductInput('Break-even bookmark', { sellingPrice: 75 * THOUSAND_RUPIAH }),
  pattern: buildProductInput('Digital pattern', { hourlyRate: 0, productionMinutes: 0 }),
  keyring: buildProductInput('Beaded keyring', {
    materialLines: [{ materialId: 'beads', quantity: 123_456 }],
    finishedStock: 999_000,
  }),
  'single-letter': buildProductInput('Q', { sellingPrice: 1 }),
};
