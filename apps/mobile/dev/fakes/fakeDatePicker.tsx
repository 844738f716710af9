// UNIMPLEMENTED(records)
export const fakeDatePicker = {};
