<?php

declare(strict_types=1);

namespace Acme;

final class Slug
{
    /**
     * Joins the words of a title with hyphens,
     * in lower case.
     */
    public static function fromTitle(string $title): string
    {
        preg_match_all('/[\pL\pN]+/u', $title, $matches);

        return mb_strtolower(implode('-', $matches[0]));
    }
}
