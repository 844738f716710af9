// UNIMPLEMENTED(records)
export const nativeDatePicker = {};
