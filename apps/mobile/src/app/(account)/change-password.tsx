// UNIMPLEMENTED(identity)
export default function ChangePassword() {
  return null;
}
