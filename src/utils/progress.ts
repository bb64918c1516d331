/** `progress` runs from 0 to 1. A listener that throws stops the work that called it. */
export type ProgressListener = (progress: number) => void;

/** The listener for one stage of a job, which covers `start` to `end` of the job's progress. */
export function scaleProgress(onProgress: ProgressListener, start: number, end: number): ProgressListener {
  return (progress) => onProgress(start + progress * (end - start));
}

export function ignoreProgress(): void {}
