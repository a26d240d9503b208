import { buildHoopsShop, buildPhoto } from '../builders';

/** Refusals that valid input can meet, such as a restock past the largest stock. */
const EXPECTED_ERROR_CODES = [
  'recordNotFound',
  'valueOutOfRange',
  'materialInUse',
  'freeLimitReached',
];

function getRecordId(records, recordIndex) {
  return records[recordIndex % records.length]?.id ?? 'missing';
}

async function writePhoto(adapters, bytes) {
  const photo = buildPhoto();
  await adapters.documentFiles.writeFile(photo.fileUri, bytes);
  return photo;
}

function resolveMaterialLines(materials, indexedLines) {
  if (materials.length === 0) return [];
  const quantitiesById = new Map(
    indexedLines.map((line) => [getRecordId(materials, line.recordIndex), line.quantity]),
  );
  return Array.from(quantitiesById, ([materialId, quantity]) => ({ materialId, quantity }));
}

/** Turns `photoBytes` into photos with files, and `indexedLines` into material lines. */
async function resolveFields({ adapters, getData }, { photoBytes, indexedLines, ...fields } = {}) {
  if (photoBytes) {
    fields.photos = await Promise.all(photoBytes.map((bytes) => writePhoto(adapters, bytes)));
  }
  if (indexedLines) fields.materialLines = resolveMaterialLines(getData().materials, indexedLines);
  return fields;
}

async function resolveArguments(testStore, action, lastCommit) {
  const data = testStore.getData();
  const fields = await resolveFields(testStore, action.fields);
  const materialId = getRecordId(data.materials, action.recordIndex);
  const productId = getRecordId(data.products, action.recordIndex);
  const saleId = getRecordId(data.sales, action.recordIndex);
  const expenseId = getRecordId(data.expenses, action.recordIndex);
  const argumentsByActionName = {
    createMaterial: [fields],
    updateMaterial: [materialId, fields],
    deleteMaterial: [materialId],
    restockMaterial: [{ ...fields, materialId }],
    createProduct: [fields],
    updateProduct: [productId, fields],
    duplicateProduct: [productId],
    deleteProduct: [productId],
    recordProduction: [productId, action.pieceCount],
    recordSale: [{ ...fields, productId }],
    updateSale: [saleId, fields],
    deleteSale: [saleId],
    createExpense: [fields],
    updateExpense: [expenseId, fields],
    deleteExpense: [expenseId],
    updateSettings: [fields],
    saveFeeRule: [action.feeRule, action.editedPlatform],
    deleteFeeRule: [action.platform],
    undoCommit: [lastCommit ?? { previousData: data, nextData: data }],
    replaceData: [buildHoopsShop()],
    deleteAllData: [],
  };
  return argumentsByActionName[action.name];
}

/**
 * Applies one generated action to a store from `createTestStore`. Returns its commit, or undefined
 * when the action was refused or resolves to an id. An `undoCommit` action reverts `lastCommit`.
 */
export async function applyAction(testStore, action, lastCommit) {
  const actionArguments = await resolveArguments(testStore, action, lastCommit);
  try {
    const result = await testStore.actions[action.name](...actionArguments);
    return typeof result === 'string' ? undefined : result;
  } catch (error) {
    if (EXPECTED_ERROR_CODES.includes(error.code)) return undefined;
    throw error;
  }
}

/** Applies a value of `actionSequenceArbitrary` to a store from `createTestStore`. */
export async function applyActions(testStore, actions) {
  let lastCommit;
  for (const action of actions) lastCommit = await applyAction(testStore, action, lastCommit);
}
