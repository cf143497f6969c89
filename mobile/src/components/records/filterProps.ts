import type { RecordFilters } from '@/lib/records/recordFilters';

export interface FilterProps {
  filters: RecordFilters;
  onChange: (filters: RecordFilters) => void;
}
