export const HELD_BACK_WARNING = {
  title: 'Held back after the server was down or restored',
  message: 'The command centre may have handled it already. Call the citizen before you send it again.',
  /** For an official without `handleSos`, who cannot see the citizen's mobile number. */
  nonOperatorMessage:
    'The command centre may have handled it already. Ask an SOS operator to call the citizen before you send it again.',
};
