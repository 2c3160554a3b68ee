/**
 * A linear fit that takes one case at a time (recursive least squares). Its error on each case, taken
 * before it learns that case, is an honest forecast error, so one pass both fits it and tests it.
 */
export class RunningFit {
  readonly weights: number[];
  private readonly covariance: number[][];
  private readonly gain: number[];

  /** `freedom` is each weight's variance before any case, in units of the noise's variance. */
  constructor(firstWeights: readonly number[], freedom: readonly number[]) {
    this.weights = [...firstWeights];
    this.covariance = freedom.map((variance, row) =>
      freedom.map((_, column) => (row === column ? variance : 0)),
    );
    this.gain = freedom.map(() => 0);
  }

  /** The sum of the weighted inputs from `first` up to, but not including, `end`. */
  sum(inputs: readonly number[], first = 0, end = inputs.length): number {
    let total = 0;
    for (let at = first; at < end; at++) {
      total += this.weights[at] * inputs[at];
    }
    return total;
  }

  /** A case with twice the `noise` counts half as much. */
  learn(inputs: readonly number[], error: number, noise: number): void {
    const {weights, covariance, gain} = this;
    const size = weights.length;
    gain.fill(0);
    for (let row = 0; row < size; row++) {
      const input = inputs[row];
      const line = covariance[row];
      for (let column = 0; input !== 0 && column < size; column++) {
        gain[column] += line[column] * input;
      }
    }
    let spread = noise;
    for (let row = 0; row < size; row++) {
      spread += gain[row] * inputs[row];
    }
    for (let row = 0; row < size; row++) {
      const share = gain[row] / spread;
      const line = covariance[row];
      weights[row] += share * error;
      for (let column = 0; share !== 0 && column < size; column++) {
        line[column] -= share * gain[column];
      }
    }
  }
}
