/** Sets of way indexes. A set is known by its lowest index. */
export class UnionFind {
  private readonly parents: Int32Array;

  constructor(size: number) {
    this.parents = Int32Array.from({ length: size }, (_, index) => index);
  }

  find(index: number): number {
    const { parents } = this;
    while (parents[index] !== index) index = parents[index] = parents[parents[index]];
    return index;
  }

  join(first: number, second: number): void {
    const roots = [this.find(first), this.find(second)];
    this.parents[Math.max(...roots)] = Math.min(...roots);
  }
}
