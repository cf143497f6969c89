import type { RecordFilters } from '@/lib/recordFilters';

export interface FilterProps {
  filters: RecordFilters;
  onChange: (filters: RecordFilters) => void;
}
