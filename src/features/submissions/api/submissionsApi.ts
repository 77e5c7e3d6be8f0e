import type { Submission, SubmissionList, SubmissionRequest, Verdict } from '@/infrastructure/http/api.gen';
import { httpClient } from '@/infrastructure/http/httpClient';

export interface SubmissionFilters {
  lessonId?: string;
  verdict?: Verdict;
}

export async function fetchSubmissions(
  filters: SubmissionFilters,
  cursor: string | null,
): Promise<SubmissionList> {
  return (await httpClient.get<SubmissionList>('/submissions', { params: { ...filters, cursor } })).data;
}

export async function fetchSubmission(id: string, signal?: AbortSignal): Promise<Submission> {
  return (await httpClient.get<Submission>(`/submissions/${id}`, { signal })).data;
}

/** A repeated `request.id` returns the existing submission. */
export async function createSubmission(request: SubmissionRequest): Promise<Submission> {
  return (await httpClient.post<Submission>('/submissions', request)).data;
}

export async function cancelSubmission(id: string): Promise<Submission> {
  return (await httpClient.post<Submission>(`/submissions/${id}/cancel`)).data;
}

export async function retrySubmission(id: string): Promise<Submission> {
  return (await httpClient.post<Submission>(`/submissions/${id}/retry`)).data;
}

export async function deleteSubmission(id: string): Promise<void> {
  await httpClient.delete(`/submissions/${id}`);
}
