from accounts.limits import WEIGHT_KG
from common.limits import Range
from vitals.choices import VitalType

# value1 is in kilograms, percent, mmHg (systolic) or steps.
VALUE1_RANGES: dict[str, Range] = {
    VitalType.WEIGHT: WEIGHT_KG,
    VitalType.HBA1C: Range(3, 20),
    VitalType.BP: Range(60, 260),
    VitalType.STEPS: Range(0, 100_000),
}
DIASTOLIC_MMHG = Range(30, 160)
ACTIVITY_MINUTES = Range(1, 600)
