<?php

// Prints the symbols of the running PHP as JSON, in the shape of the language server's GlobalDeclaration.
// Each key of the result is a group that the server decodes at once: one class, or the rest of one extension.

declare(strict_types=1);

function createDeclaration(string $kind, string $name, array $fields): array
{
    $location = ['nameStart' => 0, 'start' => 0, 'end' => 0];

    return omitNulls(['kind' => $kind, 'name' => $name] + $location + $fields);
}

function omitNulls(array $fields): array
{
    return array_filter($fields, fn ($value) => $value !== null);
}

/** Writes class names fully qualified, so that they resolve in any namespace. */
function formatType(?ReflectionType $type): ?string
{
    $keywords = 'array|bool|callable|false|float|int|iterable|mixed|never|null|object|self|static|string|true|void';

    return $type === null ? null : preg_replace("/(?<![\\w\\\\])(?!(?:$keywords)\\b)\\w/", '\\\\$0', (string) $type);
}

function formatValue(mixed $value): ?string
{
    return match (true) {
        $value instanceof UnitEnum => '\\' . $value::class . '::' . $value->name,
        is_float($value) => var_export($value, true),
        is_object($value), is_resource($value) => null,
        default => json_encode($value, JSON_UNESCAPED_SLASHES | JSON_INVALID_UTF8_SUBSTITUTE),
    };
}

function formatDefaultValue(ReflectionParameter $parameter): ?string
{
    if (!$parameter->isDefaultValueAvailable()) {
        return $parameter->isOptional() && !$parameter->isVariadic() ? 'null' : null;
    }

    return $parameter->getDefaultValueConstantName() ?? formatValue($parameter->getDefaultValue());
}

function describeSignature(ReflectionFunctionAbstract $function): array
{
    $tentativeType = PHP_VERSION_ID >= 80100 ? $function->getTentativeReturnType() : null;

    return [
        'type' => formatType($function->getReturnType() ?? $tentativeType),
        'doc' => $function->isDeprecated() ? '/** @deprecated */' : null,
        'parameters' => array_map(fn (ReflectionParameter $parameter) => omitNulls([
            'name' => $parameter->name,
            'nameStart' => 0,
            'type' => formatType($parameter->getType()),
            'defaultValue' => formatDefaultValue($parameter),
            'isVariadic' => $parameter->isVariadic() ?: null,
            'isByReference' => $parameter->isPassedByReference() ?: null,
        ]), $function->getParameters()),
    ];
}

function describeMember(ReflectionMethod|ReflectionProperty|ReflectionClassConstant $member): array
{
    [$kind, $fields] = match (true) {
        $member instanceof ReflectionMethod => ['method', describeSignature($member)],
        $member instanceof ReflectionProperty => ['property', ['type' => formatType($member->getType())]],
        PHP_VERSION_ID >= 80100 && $member->isEnumCase() => ['enumCase', []],
        default => ['classConstant', ['value' => formatValue($member->getValue())]],
    };
    $implicitModifiers = $member->getDeclaringClass()->isInterface() ? ReflectionMethod::IS_ABSTRACT : 0;
    $fields['modifiers'] = Reflection::getModifierNames($member->getModifiers() & ~$implicitModifiers);

    return createDeclaration($kind, $member->name, $fields);
}

function describeClass(ReflectionClass $class): array
{
    $kind = match (true) {
        $class->isInterface() => 'interface',
        PHP_VERSION_ID >= 80100 && $class->isEnum() => 'enum',
        default => 'class',
    };
    $parent = $class->getParentClass() ?: null;
    // Only a direct supertype receives the class's type arguments.
    $supertypes = array_filter([$parent, ...array_values($class->getInterfaces())]);
    $inheritedNames = array_merge(...array_map(fn ($supertype) => $supertype->getInterfaceNames(), $supertypes));
    $members = [...$class->getReflectionConstants(), ...$class->getProperties(), ...$class->getMethods()];
    $ownMembers = array_values(array_filter($members, fn ($member) => $member->class === $class->name));

    return createDeclaration($kind, $class->name, [
        'modifiers' => $kind === 'class' ? Reflection::getModifierNames($class->getModifiers()) : [],
        'parentName' => $parent?->name,
        'interfaceNames' => array_values(array_diff($class->getInterfaceNames(), $inheritedNames)),
        'traitNames' => [],
        'traitRules' => [],
        'members' => array_map('describeMember', $ownMembers),
    ]);
}

// Reading a deprecated constant would print a notice into the JSON.
error_reporting(E_ALL & ~E_DEPRECATED);

$groups = [];
foreach (get_loaded_extensions() as $extensionName) {
    $extension = new ReflectionExtension($extensionName);
    foreach ($extension->getFunctions() as $function) {
        $groups[$extensionName][] = createDeclaration('function', $function->name, describeSignature($function));
    }
    foreach (array_diff_key($extension->getConstants(), array_flip(['TRUE', 'FALSE', 'NULL'])) as $name => $value) {
        $groups[$extensionName][] = createDeclaration('constant', $name, ['value' => formatValue($value)]);
    }
    foreach ($extension->getClasses() as $class) {
        $groups["$extensionName/$class->name"] = [describeClass($class)];
    }
}

echo json_encode($groups, JSON_THROW_ON_ERROR);
