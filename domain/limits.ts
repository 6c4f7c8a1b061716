/** Lengths count code points, after trimming. */
export const lengths = {
  title: { min: 3, max: 120 },
  justification: { min: 10, max: 2000 },
  requirementDetails: { min: 1, max: 2000 },
  budgetRef: { min: 1, max: 60 },
  description: { min: 0, max: 500 },
  link: { min: 0, max: 2048 },
  orderId: { min: 5, max: 40 },
  invoiceRef: { min: 0, max: 60 },
  note: { min: 5, max: 500 },
  comment: { min: 1, max: 500 },
  name: { min: 1, max: 120 },
  address: { min: 1, max: 500 },
  email: { min: 1, max: 254 },
} as const;

export const MAX_LINES = 50;
export const MAX_QUANTITY = 9999;
export const MAX_UNIT_PAISE = 1_000_000_000;
export const MAX_TOTAL_PAISE = MAX_LINES * MAX_QUANTITY * MAX_UNIT_PAISE;
/** Cancelled orders count, since they stay on the request. */
export const MAX_ORDERS = 20;
export const MAX_REFUNDS = 50;
export const MAX_DAYS_ORDERED_BEFORE_APPROVAL = 30;
export const MAX_NEW_RECORDS_PER_DAY = 500;
export const MAX_COMMENTS = 500;
export const MAX_EXPORT_ROWS = 100_000;
