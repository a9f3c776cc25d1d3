import { create } from 'zustand';

type Toast = { message: string } | { error: unknown };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function showErrorToast(error: unknown): void {
  useToastStore.setState({ toast: { error } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
