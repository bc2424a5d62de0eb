export type ParseResult<Value = number> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export interface NumberRules {
  minimum: number;
  maximum: number;
  /** A whole-number field reads `7,000`, `7.000` and `7 000` as 7000. */
  isInteger?: boolean;
  /** Follows the range in error messages, for example `mg/dL`. */
  unitLabel?: string;
}

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([ .,]\d{3})+$/;
const AMBIGUOUS_SEPARATOR_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Rounds to `decimalCount` and groups thousands, for display. */
export function formatNumber(value: number, decimalCount = 0): string {
  const [integerPart, fractionPart] = value.toFixed(decimalCount).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

function describeRange({ minimum, maximum, isInteger, unitLabel }: NumberRules): string {
  const [start, end] = [minimum, maximum].map((limit) => (isInteger ? formatNumber(limit) : limit));
  return `from ${start} to ${end}${unitLabel ? ` ${unitLabel}` : ''}`;
}

function rejectInput(message: string): ParseResult {
  return { isValid: false, message };
}

function checkRange(value: number, rules: NumberRules): ParseResult {
  if (value >= rules.minimum && value <= rules.maximum) return { isValid: true, value };
  const direction = value < rules.minimum ? 'low' : 'high';
  return rejectInput(`That looks too ${direction}. Enter a number ${describeRange(rules)}.`);
}

/** Parses a number as a member types it. An error's `message` is ready to show beside the field. */
export function parseNumber(text: string, rules: NumberRules): ParseResult {
  const input = text.normalize('NFKC').trim();
  if (input === '') return rejectInput(`Enter a number ${describeRange(rules)}.`);
  if (rules.isInteger && GROUPED_INTEGER_PATTERN.test(input)) {
    return checkRange(Number(input.replace(/\D/g, '')), rules);
  }
  if (!DECIMAL_PATTERN.test(input)) {
    return rejectInput(`That is not a number we can read. Enter one ${describeRange(rules)}.`);
  }

  const value = Number(input.replace(',', '.'));
  if (AMBIGUOUS_SEPARATOR_PATTERN.test(input)) {
    const groupedValue = Number(input.replace(/\D/g, ''));
    if (input.includes(',') || groupedValue <= rules.maximum) {
      const decimalExample = input.endsWith('0') ? value : value.toFixed(4);
      return rejectInput(
        `“${input}” can be read two ways. Type ${groupedValue} or ${decimalExample}.`,
      );
    }
  }
  if (rules.isInteger && !Number.isInteger(value)) {
    return rejectInput(`Enter a whole number ${describeRange(rules)}.`);
  }
  return checkRange(value, rules);
}

/** Adapts a parse result to react-hook-form's `validate`. */
export function getValidationResult(result: ParseResult<unknown>): true | string {
  return result.isValid || result.message;
}

/** Returns the value of a result that form validation has already accepted. */
export function getParsedValue<Value>(result: ParseResult<Value>): Value {
  if (!result.isValid) throw new Error(`Expected a valid parse result, got: ${result.message}`);
  return result.value;
}
