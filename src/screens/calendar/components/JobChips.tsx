import { memo, type ReactNode } from 'react';
import { useJobFilter } from '../../../features/jobs/useJobFilter';
import { ChipChoice } from '../../../ui/components/ChipChoice';

export const JobChips = memo(function JobChips(): ReactNode {
  return <ChipChoice {...useJobFilter()} />;
});
