interface Bucket<Item> {
  /** No item in this bucket or a later one has a lower priority. */
  minPriority: number;
  items: Item[];
}

/** A priority queue that orders items only to `bucketWidth`, so it needs no heap. */
export class BucketQueue<Item> {
  private readonly buckets: (Item[] | undefined)[] = [];
  private firstIndex = Infinity;

  constructor(private readonly bucketWidth: number) {}

  /** `priority` must be finite and not negative. */
  push(item: Item, priority: number): void {
    const index = Math.floor(priority / this.bucketWidth);
    const items = this.buckets[index];
    if (items) {
      items.push(item);
    } else {
      this.buckets[index] = [item];
      this.firstIndex = Math.min(this.firstIndex, index);
    }
  }

  popBucket(): Bucket<Item> | undefined {
    for (; this.firstIndex < this.buckets.length; this.firstIndex++) {
      const items = this.buckets[this.firstIndex];
      if (items) {
        this.buckets[this.firstIndex] = undefined;
        return {minPriority: this.firstIndex * this.bucketWidth, items};
      }
    }
    return undefined;
  }
}
