import FlatQueue from 'flatqueue';

interface Bucket<Item> {
  /** No item in this bucket or a later one has a lower priority. */
  minPriority: number;
  items: Item[];
}

/** A priority queue that orders items only to `bucketWidth`, so most pushes skip the heap. */
export class BucketQueue<Item> {
  private readonly heap = new FlatQueue<Bucket<Item>>();
  private readonly buckets = new Map<number, Bucket<Item>>();

  constructor(private readonly bucketWidth: number) {}

  push(item: Item, priority: number): void {
    const minPriority =
      Math.floor(priority / this.bucketWidth) * this.bucketWidth;
    const bucket = this.buckets.get(minPriority);
    if (bucket) {
      bucket.items.push(item);
      return;
    }
    const newBucket = {minPriority, items: [item]};
    this.buckets.set(minPriority, newBucket);
    this.heap.push(newBucket, minPriority);
  }

  popBucket(): Bucket<Item> | undefined {
    const bucket = this.heap.pop();
    if (bucket) {
      this.buckets.delete(bucket.minPriority);
    }
    return bucket;
  }
}
