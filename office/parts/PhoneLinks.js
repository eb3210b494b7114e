/** @param {{ phone: string }} props */
export const PhoneLinks = ({ phone }) => phone && <span>{phone}</span>;
