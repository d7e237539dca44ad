import { useState, type ReactNode } from 'react';
import type { DatePickerProps } from '../../src/platform/types';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Unlike a phone's picker, it lets a typed date leave the allowed range; the form then reports it. */
export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const [date, setDate] = useState(props.value);
  return (
    <dialog
      ref={showDialog}
      className="date-dialog"
      aria-label={props.title}
      onClose={props.onCancel}
      style={{ background: props.colors.surface, color: props.colors.text }}
    >
      <label>
        {props.title}
        <input
          type="date"
          value={date}
          min={props.minimumDate}
          max={props.maximumDate}
          onChange={event => setDate(event.target.value)}
        />
      </label>
      <button onClick={props.onCancel}>{props.cancelLabel}</button>
      <button
        disabled={date === ''}
        onClick={() => props.onConfirm(date)}
        style={{ color: props.colors.primary }}
      >
        {props.confirmLabel}
      </button>
    </dialog>
  );
}
