<?php

// The generic types that inference depends on most. phpstorm-stubs lacks those of the functions, and may be absent.
// The build reads only the names and the PHPDoc of this file, and never runs it.

/**
 * @template T
 * @template TResult
 * @phpstan-param null|callable(T): TResult $callback
 * @phpstan-param array<T> $array
 * @phpstan-return array<TResult>
 */
function array_map() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-param null|callable(T): bool $callback
 * @phpstan-return array<T>
 */
function array_filter() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-param callable(T): bool $callback
 * @phpstan-return T|null
 */
function array_find() {}

/**
 * @template T
 * @template TResult
 * @phpstan-param array<T> $array
 * @phpstan-param callable(TResult, T): TResult $callback
 * @phpstan-param TResult $initial
 * @phpstan-return TResult
 */
function array_reduce() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-param callable(T, T): int $callback
 */
function usort() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-param callable(T, T): int $callback
 */
function uasort() {}

/**
 * @template T
 * @phpstan-param array<T> ...$arrays
 * @phpstan-return array<T>
 */
function array_merge() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-return array<T>
 */
function array_values() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-return array<T>
 */
function array_reverse() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-return array<T>
 */
function array_slice() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-return array<T>
 */
function array_unique() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-return T|null
 */
function array_pop() {}

/**
 * @template T
 * @phpstan-param array<T> $array
 * @phpstan-return T|null
 */
function array_shift() {}

/**
 * @template T
 * @phpstan-param array<T>|object $array
 * @phpstan-return T|false
 */
function current() {}

/**
 * @template T
 * @phpstan-param array<T>|object $array
 * @phpstan-return T|false
 */
function reset() {}

/**
 * @template T
 * @phpstan-param array<T>|object $array
 * @phpstan-return T|false
 */
function end() {}

/**
 * @template T
 * @phpstan-param iterable<T> $iterator
 * @phpstan-return array<T>
 */
function iterator_to_array() {}

/**
 * @template TKey
 * @template TValue
 */
interface Traversable {}

/**
 * @template TKey
 * @template TValue
 * @extends Traversable<TKey, TValue>
 */
interface Iterator {}

/**
 * @template TKey
 * @template TValue
 * @extends Traversable<TKey, TValue>
 */
interface IteratorAggregate {}

/**
 * @template TKey
 * @template TYield
 * @template TSend
 * @template TReturn
 * @phpstan-implements Iterator<TKey, TYield>
 */
class Generator {}

/** @property-read string $name The name of the case. */
interface UnitEnum
{
    /** @phpstan-return list<static> */
    public static function cases();
}

/** @property-read int|string $value The value of the case. */
interface BackedEnum {}
