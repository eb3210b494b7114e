/**
 * Each number that can be dialled, or else the text as it was typed.
 * @param {{ phone: string, phones: { text: string, number: string }[] }} props
 */
export function PhoneLinks({ phone, phones }) {
  if (phones.length === 0) return phone && <span>{phone}</span>;
  return phones.map(({ text, number }) => (
    <a key={number} href={`tel:${number}`} title={phone}>
      {text}
    </a>
  ));
}
