import classes from '../../../ui/FilterSelect.module.css';

/** Makes a form's `Select` or `Autocomplete` match the text fields, and its list match those of the filters. */
export const DROPDOWN_PROPS = {
  size: 'md',
  withScrollArea: false,
  comboboxProps: { shadow: 'md' },
  classNames: { options: classes.options, option: classes.option },
};
