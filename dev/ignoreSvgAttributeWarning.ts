/**
 * In a browser, react-native-svg writes the origin that react-native-circular-progress always sets
 * as the attribute `transform-origin`. React renders it correctly, but logs an error for its spelling.
 */
export function ignoreSvgAttributeWarning(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    const isAttributeWarning =
      String(values[0]).startsWith('Invalid DOM property') && values[1] === 'transform-origin';
    if (!isAttributeWarning) logError(...values);
  };
}
