/** On a phone, FlashList's own cell serves. */
export const ListCell = undefined;
