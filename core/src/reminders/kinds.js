export const SERVICE_TYPES = ['oilChange', 'tyreRotation', 'brakePads', 'battery', 'generalService', 'other'];
export const PAPER_TYPES = ['insurance', 'puc', 'registration', 'fitness', 'permit', 'cngTest'];
