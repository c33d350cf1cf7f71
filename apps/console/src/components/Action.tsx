import { repeatSafely } from '@railside/client/api';
import { MINUTE, type Route, type RouteInput, type RouteResponse } from '@railside/domain/core';
import { MAX_NOTE } from '@railside/domain/operator';
import { useMutation } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import {
  useId,
  useRef,
  useState,
  type ChangeEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { call } from '../api/client.ts';
import { fieldText } from '../format.ts';
import { Problem } from './Problem.tsx';

/** Suspending a busy provider, or running a large batch, takes longer than loading a page. */
const TIMEOUT = MINUTE;

export interface Confirmation {
  note: string;
  form: FormData;
  /** Makes the request, so that sending it again after a lost answer takes effect once. */
  send: <R extends Route>(route: R, input: RouteInput<R>) => Promise<RouteResponse<R>>;
}

interface ActionProps {
  label: string;
  tone?: 'primary' | 'danger';
  title: string;
  /** What confirming will do. */
  effect: string;
  /** Asks for a note under this label. */
  noteLabel?: string;
  /** Further fields. */
  children?: ReactNode;
  perform: (confirmation: Confirmation) => Promise<unknown>;
}

/** `required` alone takes spaces for an answer. */
function refuseBlank({ currentTarget: field }: ChangeEvent<HTMLTextAreaElement>): void {
  field.setCustomValidity(field.value.trim() ? '' : 'Write a few words.');
}

/** A button that asks for confirmation in a dialog. What was typed survives a refusal or Escape. */
export function Action(props: ActionProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const [callOnce] = useState(() => repeatSafely(call, nanoid));
  const send: Confirmation['send'] = (route, input) => callOnce(route, input, { timeout: TIMEOUT });
  const action = useMutation({
    async mutationFn(element: HTMLFormElement) {
      const form = new FormData(element);
      await props.perform({ note: fieldText(form, 'note'), form, send });
      element.reset();
      dialog.current?.close();
    },
  });

  return (
    <>
      <button className={props.tone} onClick={() => dialog.current?.showModal()}>
        {props.label}
      </button>
      <dialog ref={dialog} aria-labelledby={titleId} onClose={() => action.reset()}>
        <form
          className="stack"
          onSubmit={(event) => {
            event.preventDefault();
            if (!action.isPending) action.mutate(event.currentTarget);
          }}
        >
          <h2 id={titleId}>{props.title}</h2>
          <p className="quiet">{props.effect}</p>
          {props.children}
          {props.noteLabel && (
            <label>
              {props.noteLabel}
              <textarea name="note" required maxLength={MAX_NOTE} rows={3} onChange={refuseBlank} />
            </label>
          )}
          <Problem error={action.error} attempt="action" />
          <div className="row end">
            <button type="button" onClick={() => dialog.current?.close()}>
              Cancel
            </button>
            <button className={props.tone ?? 'primary'} aria-disabled={action.isPending}>
              {props.label}
            </button>
          </div>
        </form>
      </dialog>
    </>
  );
}
