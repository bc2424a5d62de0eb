from django.db import models


class MedicationKind(models.TextChoices):
    ORAL = "oral"
    INSULIN_BASAL = "insulin_basal"
    INSULIN_BOLUS = "insulin_bolus"
    INSULIN_PREMIXED = "insulin_premixed"
    OTHER = "other"


INSULIN_KINDS = [kind for kind in MedicationKind.values if kind.startswith("insulin_")]


class DoseUnit(models.TextChoices):
    MG = "mg"
    UNITS = "units"
    TABLET = "tablet"


class DoseLogStatus(models.TextChoices):
    """The app stores taken and skipped only. It derives due and missed from the clock."""

    DUE = "due"
    TAKEN = "taken"
    SKIPPED = "skipped"
    MISSED = "missed"


class InjectionSite(models.TextChoices):
    ABDOMEN_LEFT = "abdomen_left"
    ABDOMEN_RIGHT = "abdomen_right"
    THIGH_LEFT = "thigh_left"
    THIGH_RIGHT = "thigh_right"
    ARM_LEFT = "arm_left"
    ARM_RIGHT = "arm_right"
    BUTTOCK_LEFT = "buttock_left"
    BUTTOCK_RIGHT = "buttock_right"


class DrugClass(models.TextChoices):
    BIGUANIDE = "biguanide"
    SULFONYLUREA = "sulfonylurea"
    MEGLITINIDE = "meglitinide"
    ALPHA_GLUCOSIDASE_INHIBITOR = "alpha_glucosidase_inhibitor"
    SGLT2_INHIBITOR = "sglt2_inhibitor"
    DPP4_INHIBITOR = "dpp4_inhibitor"
    GLP1_AGONIST = "glp1_agonist"
    THIAZOLIDINEDIONE = "thiazolidinedione"
    INSULIN = "insulin"
    OTHER_DIABETES = "other_diabetes"
    GLUCAGON = "glucagon"
    ACE_INHIBITOR = "ace_inhibitor"
    ARB = "arb"
    BETA_BLOCKER = "beta_blocker"
    CALCIUM_CHANNEL_BLOCKER = "calcium_channel_blocker"
    DIURETIC = "diuretic"
    OTHER_BLOOD_PRESSURE = "other_blood_pressure"
    STATIN = "statin"
    OTHER_LIPID = "other_lipid"
    ANTIPLATELET = "antiplatelet"
    CORTICOSTEROID = "corticosteroid"
    OTHER = "other"
