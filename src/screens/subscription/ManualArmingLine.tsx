export const ManualArmingLine = () => null;
