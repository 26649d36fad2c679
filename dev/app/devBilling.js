export const createDevBilling = () => null;
