import {
  MAX_REVIEW_TEXT,
  reviewInputSchema,
  reviewsApi,
  type Review,
} from '@railside/domain/reviews';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useAction } from '../../api/hooks';
import { invalidate } from '../../api/queryClient';
import { useItemReview } from '../../api/reviews';
import { useCharge } from '../../api/wallet';
import {
  Button,
  Card,
  Dialog,
  ErrorNotice,
  Field,
  QueryView,
  Section,
  Text,
  TextField,
  toast,
  useDiscardGuard,
  useFormDraft,
  useZodForm,
} from '../../components';
import { useDiscardQuestion } from '../../components/overlays/Question';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { useNow } from '../lessons/parts/useNow';
import { ReviewCard } from './ReviewCard';
import { StarPicker } from './Stars';

interface EditorProps {
  itemId: string;
  review: Review | undefined;
  onDone: () => void;
}

function ReviewEditor({ itemId, review, onDone }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(reviewInputSchema, {
    stars: review?.stars,
    text: review?.text ?? '',
  });
  const { control, handleSubmit, formState } = form;
  const { field: stars, fieldState } = useController({ control, name: 'stars' });
  const typed = !!formState.dirtyFields.text;
  const guard = useDiscardGuard(typed, useFormDraft(`review/${itemId}`, form));
  const question = useDiscardQuestion();
  const [asking, setAsking] = useState(false);
  const discard = (): void => {
    guard.release();
    onDone();
  };
  const options = {
    invalidates: ['providers' as const, 'reviews' as const],
    async onSuccess() {
      guard.release();
      await invalidate('reviews');
      toast.success(t(review ? 'common.saved' : 'reviews.posted'));
      onDone();
    },
  };
  const post = useAction(reviewsApi.post, options);
  const edit = useAction(reviewsApi.edit, options);
  const action = review ? edit : post;
  const submit = handleSubmit((body) =>
    review
      ? edit.mutate({ params: { id: review.id }, body })
      : post.mutate({ body: { ...body, itemId } }),
  );
  return (
    <Card>
      <Field hideLabel label={t('reviews.rating')} error={fieldState.error && 'reviews.pickStars'}>
        <StarPicker value={stars.value} onChange={stars.onChange} />
      </Field>
      <TextField
        multiline
        optional
        control={control}
        name="text"
        label={t('reviews.text')}
        limit={MAX_REVIEW_TEXT}
      />
      <ErrorNotice error={action.error} onRetry={submit} />
      <Button
        label={t(review ? 'common.save' : 'reviews.post')}
        busy={action.isPending}
        onPress={submit}
      />
      {review && (
        <Button
          small
          variant="plain"
          label={t('common.cancel')}
          onPress={typed ? () => setAsking(true) : discard}
        />
      )}
      <Dialog visible={asking} {...question} onClose={() => setAsking(false)} onConfirm={discard} />
      {guard.dialog}
    </Card>
  );
}

function TheirReview({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const review = useItemReview(itemId).data?.items[0];
  return review ? (
    <Section title={t('reviews.theirs')}>
      <ReviewCard review={review} />
    </Section>
  ) : null;
}

function OwnReview({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useItemReview(itemId);
  const refunded = !!useCharge(itemId).data?.charge?.refund;
  const now = useNow();
  const [editing, setEditing] = useState(false);
  const review = query.data?.items[0];
  return (
    <Section title={t(review ? 'reviews.yours' : 'reviews.ask')}>
      <QueryView compact query={query}>
        {() =>
          review && !editing ? (
            <ReviewCard review={review}>
              {refunded && !review.hidden && (
                <Text variant="detail" color="secondary">
                  {t('reviews.staysAfterRefund')}
                </Text>
              )}
              {now <= Date.parse(review.editableUntil) && (
                <>
                  <Text variant="detail" color="secondary">
                    {t('reviews.editableUntil', { date: formatDate(review.editableUntil) })}
                  </Text>
                  <Button
                    small
                    variant="secondary"
                    label={t('reviews.editReview')}
                    onPress={() => setEditing(true)}
                  />
                </>
              )}
            </ReviewCard>
          ) : (
            <ReviewEditor itemId={itemId} review={review} onDone={() => setEditing(false)} />
          )
        }
      </QueryView>
    </Section>
  );
}

/** The review of a delivered critique or completed lesson: its rider writes it, its provider reads it. */
export function ReviewForm({ itemId }: { itemId: string }): ReactElement {
  return useUser().role === 'rider' ? (
    <OwnReview key={itemId} itemId={itemId} />
  ) : (
    <TheirReview itemId={itemId} />
  );
}
