// UNIMPLEMENTED(records)
export interface DatePickerService {}
