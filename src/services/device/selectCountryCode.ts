const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

/**
 * Returns the first valid code of `candidates`, in upper case. A source with no country rejects, or
 * answers with an empty string or a numeric region such as `419`.
 */
export async function selectCountryCode(
  candidates: readonly Promise<string | null>[],
): Promise<string | null> {
  const codes = await Promise.all(candidates.map(candidate => candidate.catch(() => null)));
  return (
    codes.map(code => code?.toUpperCase() ?? '').find(code => COUNTRY_CODE_PATTERN.test(code)) ??
    null
  );
}
