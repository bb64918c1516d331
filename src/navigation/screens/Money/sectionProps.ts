export interface SectionProps {
  /** Opens the section's form. */
  addAction: { label: string; onPress(): void };
  /** Absent while the section has no source. */
  onRefresh?(): Promise<unknown>;
}
