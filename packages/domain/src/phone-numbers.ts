/** The longest suffix that the national and the international spelling of a number commonly share. */
const PHONE_KEY_LENGTH = 9;

/** Returns the first number in `phone` as a `tel:` URL takes it, without punctuation, extension or remark. */
export function getDialableNumber(phone: string): string {
  const [firstNumber = ""] =
    /\+?[\s(]*\d[\d\s().\u2010-\u2015-]*/.exec(
      // "+44 (0)20" shows a trunk prefix that is not dialed, and "030/1234" separates the area code.
      phone.replace("(0)", "").replace(/^(\d{2,5})\s*\//, "$1"),
    ) ?? [];

  return firstNumber.replace(/[^+\d]/g, "");
}

/** Returns the digits by which two spellings of one phone number compare equal. */
export function getPhoneKey(phone: string): string {
  return getDialableNumber(phone).replace("+", "").slice(-PHONE_KEY_LENGTH);
}
