/** A large figure over its caption. */
export interface Statistic {
  value: string;
  label: string;
}
