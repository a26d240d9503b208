import type { Product } from '@/core/schema';

import type { SampleMaterialId } from './sampleMaterials';

type ProductFields =
  'id' | 'name' | 'productionMinutes' | 'otherCosts' | 'sellingPrice' | 'finishedStock';

/** Amounts are US cents. */
export interface SampleProduct extends Pick<Product, ProductFields> {
  materialQuantities: Partial<Record<SampleMaterialId, number>>;
  /** The relative frequency of the product among the orders, as an integer. */
  salesWeight: number;
}

export const SAMPLE_PRODUCTS: readonly SampleProduct[] = [
  {
    id: 'cedar-candle',
    name: 'Cedar candle',
    materialQuantities: {
      'soy-wax': 200,
      'amber-jars': 1,
      'cotton-wicks': 1,
      'cedar-oil': 15,
      'label-stickers': 1,
    },
    productionMinutes: 12,
    otherCosts: [
      { label: 'Lid', amount: 45 },
      { label: 'Packaging', amount: 58 },
    ],
    sellingPrice: 2400,
    finishedStock: 0,
    salesWeight: 6,
  },
  {
    id: 'lavender-sachet',
    name: 'Lavender sachet',
    materialQuantities: { 'natural-linen': 0.05, 'dried-lavender': 25, 'cotton-ribbon': 0.4 },
    productionMinutes: 6,
    otherCosts: [{ label: 'Hang tag', amount: 25 }],
    sellingPrice: 900,
    finishedStock: 22,
    salesWeight: 3,
  },
  {
    id: 'linen-pouch',
    name: 'Linen pouch',
    materialQuantities: { 'natural-linen': 0.25, 'waxed-thread': 3, 'leather-cord': 0.1 },
    productionMinutes: 25,
    otherCosts: [{ label: 'Zipper', amount: 64 }],
    sellingPrice: 1200,
    finishedStock: 0,
    salesWeight: 2,
  },
  {
    id: 'pearl-necklace',
    name: 'Pearl necklace',
    materialQuantities: {
      pearls: 7,
      'silver-chain': 0.45,
      'silver-wire': 0.5,
      'lobster-clasps': 1,
      'gift-boxes': 1,
    },
    productionMinutes: 45,
    otherCosts: [
      { label: 'Polishing cloth', amount: 65 },
      { label: 'Packaging', amount: 150 },
    ],
    sellingPrice: 6800,
    finishedStock: 3,
    salesWeight: 2,
  },
  {
    id: 'silver-hoops',
    name: 'Silver hoops',
    materialQuantities: { 'silver-wire': 3 },
    productionMinutes: 30,
    otherCosts: [{ label: 'Packaging', amount: 150 }],
    sellingPrice: 4000,
    finishedStock: 2,
    salesWeight: 2,
  },
  {
    id: 'stacking-ring',
    name: 'Stacking ring',
    materialQuantities: { 'silver-wire': 0.5, 'turquoise-beads': 1, 'gift-boxes': 1 },
    productionMinutes: 20,
    otherCosts: [{ label: 'Solder and polish', amount: 52 }],
    sellingPrice: 2200,
    finishedStock: 14,
    salesWeight: 4,
  },
  {
    id: 'tealight-set',
    name: 'Tealight set',
    materialQuantities: {
      'soy-wax': 120,
      'tealight-cups': 6,
      'cotton-wicks': 6,
      'lavender-oil': 6,
    },
    productionMinutes: 12,
    otherCosts: [{ label: 'Packaging', amount: 75 }],
    sellingPrice: 800,
    finishedStock: 6,
    salesWeight: 2,
  },
  {
    id: 'wrap-bracelet',
    name: 'Wrap bracelet',
    materialQuantities: {
      'leather-cord': 1.2,
      'turquoise-beads': 24,
      'waxed-thread': 2,
      'lobster-clasps': 1,
    },
    productionMinutes: 15,
    otherCosts: [{ label: 'Packaging', amount: 60 }],
    sellingPrice: 2900,
    finishedStock: 5,
    salesWeight: 3,
  },
];

/** Sold for a time and then deleted, so that only its sales remain. */
export const DISCONTINUED_PRODUCT: SampleProduct = {
  id: 'linen-coasters',
  name: 'Linen coasters',
  materialQuantities: { 'natural-linen': 0.2, 'waxed-thread': 4 },
  productionMinutes: 20,
  otherCosts: [{ label: 'Packaging', amount: 50 }],
  sellingPrice: 1800,
  finishedStock: 0,
  salesWeight: 2,
};
