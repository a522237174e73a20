/** A browser holds no purchases. This twin keeps the billing code out of its first bundle. */
export const PurchaseWatcher = () => null;
