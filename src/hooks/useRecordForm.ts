import { zodResolver } from '@hookform/resolvers/zod';
import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import type { Localizer } from '../domain/records/defineCollection';
import { useEnvironment } from './useEnvironment';
import { useServices } from './useRuntime';

/** Turns a schema violation into the sentence that appears under its field. */
function describeIssue(issue: z.core.$ZodRawIssue, { t, formatter }: Localizer): string {
  const isAmount = String(issue.path?.at(-1)).endsWith('Minor');
  switch (issue.code) {
    case 'custom':
      return t((issue.params?.messageKey as ParseKeys | undefined) ?? 'form.errors.invalid');
    case 'too_small': {
      if (issue.origin === 'string') return t('form.errors.required');
      const minimum = formatter.formatNumber(Number(issue.minimum), 2);
      return t(issue.inclusive ? 'form.errors.atLeast' : 'form.errors.moreThan', { minimum });
    }
    case 'too_big': {
      if (isAmount) return t('form.errors.amountTooLarge');
      const maximum = formatter.formatNumber(Number(issue.maximum), 2);
      return t(issue.origin === 'string' ? 'form.errors.tooLong' : 'form.errors.atMost', { maximum });
    }
    case 'invalid_type':
      if (issue.input === null || issue.input === undefined) return t('form.errors.required');
      return t(issue.expected === 'int' ? 'form.errors.wholeNumber' : 'form.errors.number');
    default:
      return t('form.errors.invalid');
  }
}

/** A form validated by the same schema that guards storage. Leave a required number or date out to start it empty. */
export function useRecordForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const localizer = useEnvironment();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, localizer) }),
  });
}

/** `existingId`, or one new ID for the life of the form, so that saving twice writes one record. */
export function useRecordId(existingId: string | undefined): string {
  const { createId } = useServices();
  const [newId] = useState(createId);
  return existingId ?? newId;
}
