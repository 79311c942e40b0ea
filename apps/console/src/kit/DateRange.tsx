import { TextInput } from '@mantine/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { z } from 'zod';
import type { AddressFilters } from './address-filters';

export const dateRangeSchemas = { from: z.iso.date(), to: z.iso.date() };

interface DateFieldProps {
  label: string;
  value: string | undefined;
  error?: string;
  onChange: (value: string) => void;
}

/** Uncontrolled, because a date passes through years such as 0002 while it is being typed. */
function DateField({ label, value = '', error, onChange }: DateFieldProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (input.current && input.current.value !== value) input.current.value = value;
  }, [value]);
  return (
    <TextInput
      ref={input}
      type="date"
      label={label}
      error={error}
      min="1000-01-01"
      max="9999-12-31"
      flex="1 0 10rem"
      onChange={({ currentTarget }) => {
        if (currentTarget.validity.valid) onChange(currentTarget.value);
      }}
    />
  );
}

export function DateRange({ filters }: { filters: AddressFilters<'from' | 'to'> }): ReactNode {
  const { from, to } = filters.values;
  const isReversed = from !== undefined && to !== undefined && to < from;
  return (
    <>
      <DateField label="From" value={from} onChange={(date) => filters.set('from', date)} />
      <DateField
        label="To"
        value={to}
        error={isReversed ? 'Must not be before From' : undefined}
        onChange={(date) => filters.set('to', date)}
      />
    </>
  );
}
