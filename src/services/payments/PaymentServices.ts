export type PaymentServices = object;
