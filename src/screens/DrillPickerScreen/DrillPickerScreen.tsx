export function DrillPickerScreen() {
  return null;
}
