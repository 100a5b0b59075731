import type { JobType, Trade } from "@doorstep/domain/catalog";

export interface KeywordRule {
  jobType: JobType;
  issue: string;
  estHours: number;
  /** Matches at the start of a word in the description. */
  pattern: RegExp;
}

/** Words that point to a trade without naming a job. */
export const TRADE_PATTERNS: Record<Trade, RegExp> = {
  plumbing: /plumb|sink|pipe|shower|tub\b|bathtub|water pressure/,
  electrical: /electric|power|spark|wire|wiring|shock/,
  landscaping: /landscap|garden|yard|backyard|lawn|grass/,
  general_contracting: /contractor|remodel|renovat|handyman|permit/,
  heating_and_cooling: /hvac|heating|cooling|vents?\b|too (hot|cold)/,
  painting: /paint|repaint|primer|coats?\b/,
  carpentry: /carpent|wood|rott|hinge|boards?\b/,
  roofing: /roof|flashing|attic|rain/,
  flooring: /floor|plank/,
  appliance_repair: /appliance|error code|cycle/,
  cleaning: /clean|dirty|filthy|dust|grime/,
  masonry: /mason|stone|brick|cement|crumbl/,
};

function createRule(
  jobType: JobType,
  issue: string,
  estHours: number,
  pattern: RegExp,
): KeywordRule {
  return { jobType, issue, estHours, pattern };
}

/** Within a trade the first matching rule wins, so specific rules come before general ones. */
// prettier-ignore
export const KEYWORD_RULES: Record<Trade, KeywordRule[]> = {
  plumbing: [
    createRule("water_heater", "water heater fault", 2.5, /water heater|hot water|tankless/),
    createRule("garbage_disposal", "jammed garbage disposal", 1, /disposal|disposer/),
    createRule("sump_pump", "sump pump fault", 2, /sump/),
    createRule("toilet_repair", "faulty toilet", 1, /toilet|flush/),
    createRule("drain_clearing", "clogged drain", 1, /(sink|drain|tub|shower).*(clog|block|slow|won't drain|back(s|ed|ing) up)|(clog|block|slow).*(sink|drain|tub|shower)|sewer/),
    createRule("pipe_replacement", "damaged pipe", 4, /(burst|frozen|corroded|rusty|old|replace).*pipe|pipe.*(burst|froze)|repipe/),
    createRule("leak_repair", "leaking sink trap", 1.5, /(leak|drip|puddle|wet).*under.*sink|sink.*(trap|is leak|leaks)|leak\w* (kitchen |bathroom )?sink/),
    createRule("faucet_repair", "faulty faucet", 1, /faucet|taps?\b|spigot|shower ?head/),
    createRule("leak_repair", "water leak", 1.5, /leak|drip|puddle/),
  ],
  electrical: [
    createRule("ev_charger", "EV charger installation", 4, /ev\b|car charg|electric (car|vehicle)/),
    createRule("ceiling_fan", "ceiling fan fitting", 2, /ceiling fan|fan wobbl/),
    createRule("smoke_alarm", "smoke alarm fault", 1, /smoke (alarm|detector)|carbon monoxide/),
    createRule("breaker_panel", "tripping breaker", 2, /breaker|fuse|electrical panel|keeps tripping/),
    createRule("rewiring", "old wiring", 8, /rewir|knob and tube|(old|aluminum) wiring/),
    createRule("outlet_or_switch", "faulty outlet or switch", 1, /outlet|socket|switch|dimmer|gfci/),
    createRule("light_fixture", "light fixture fault", 1.5, /lights?\b|lighting|chandelier|lamp|flicker/),
  ],
  landscaping: [
    createRule("snow_removal", "snow to clear", 1, /snow|plow|shovel/),
    createRule("irrigation", "sprinkler fault", 2, /sprinkler|irrigat/),
    createRule("new_lawn", "new lawn", 8, /sod\b|turf|reseed|new lawn|bare patch/),
    createRule("lawn_mowing", "overgrown lawn", 1, /mow|grass.*(long|cut|tall)|cut.*grass|lawn.*overgrown|overgrown lawn/),
    createRule("hedge_trimming", "overgrown hedge", 2, /hedge|shrub|bush/),
    createRule("tree_work", "tree to cut back", 4, /trees?\b|branch|stump|limb/),
    createRule("planting_and_mulch", "beds to plant and mulch", 3, /mulch|plant|flower/),
    createRule("yard_cleanup", "yard to clean up", 3, /rak(e|ing)|weed|yard clean|leaf removal/),
  ],
  general_contracting: [
    createRule("kitchen_remodel", "kitchen remodel", 80, /kitchen (remodel|reno)|(remodel|renovat|redo|gut\b)\w* (\w+ )?kitchen|new kitchen\b|countertop/),
    createRule("bathroom_remodel", "bathroom remodel", 40, /bathroom (remodel|reno)|(remodel|renovat|redo|gut\b)\w* (\w+ )?bathroom|new bathroom\b/),
    createRule("basement_finishing", "basement to finish", 80, /(un)?finish\w* (\w+ )?basement|basement into/),
    createRule("home_addition", "home addition", 160, /addition|extension|add a (\w+ )?(room|bedroom|story)|sunroom/),
    createRule("drywall", "damaged drywall", 3, /drywall|sheetrock|plaster|holes? in (\w+ ){1,2}(wall|ceiling)/),
    createRule("insulation", "poor insulation", 6, /insulat|draft/),
  ],
  heating_and_cooling: [
    createRule("heat_pump", "heat pump fault", 3, /heat pump|mini.?split/),
    createRule("boiler_or_radiator", "boiler or radiator fault", 2, /boiler|radiator/),
    createRule("air_conditioning", "air conditioner not cooling", 2, /a\/?c\b|air.?con|central air/),
    createRule("furnace_repair", "furnace not heating", 2, /furnace|no heat\b|pilot light/),
    createRule("thermostat", "thermostat fault", 1, /thermostat/),
    createRule("ductwork", "weak airflow", 4, /duct|air ?flow/),
  ],
  painting: [
    createRule("wallpaper", "wallpaper work", 6, /wallpaper/),
    createRule("cabinet_painting", "cabinets to paint", 16, /(re)?paint.*(cabinet|cupboard)|(cabinet|cupboard).*paint/),
    createRule("staining", "wood to stain", 6, /(re)?stain(ing)? (\w+ )?(deck|fence|wood)|(deck|fence).*stain(ed|ing)|varnish/),
    createRule("exterior_painting", "exterior to paint", 24, /(re)?paint.*(outside|exterior|siding|porch)|(outside|exterior|siding|porch).*paint/),
    createRule("interior_painting", "room to paint", 6, /(re)?paint.*(room|wall|ceiling|hall)|(\w*room|wall|ceiling|hall).*paint/),
  ],
  carpentry: [
    createRule("furniture_assembly", "furniture to assemble", 2, /assembl|flat.?pack|put together/),
    createRule("deck_repair", "damaged deck", 6, /deck|porch/),
    createRule("fence_repair", "damaged fence", 4, /fence|gate/),
    createRule("stairs_and_railings", "loose stairs or railing", 3, /stair|railing|handrail|banister/),
    createRule("trim_and_molding", "trim to fit", 4, /baseboard|molding|(door|window) trim/),
    createRule("shelves_and_cabinets", "shelves or cabinets to fit", 4, /shel(f|ves|ving)|bookcase|built.?in|(hang|install|new).*cabinet/),
    createRule("door_repair", "sticking door", 1.5, /door.*(stick|close|shut|latch|sag|squeak)|(new|hang a) door/),
  ],
  roofing: [
    createRule("skylight", "skylight fault", 4, /skylight/),
    createRule("gutters", "gutter problem", 2, /gutter|downspout/),
    createRule("roof_replacement", "roof to replace", 32, /new roof|re.?roof|replace (\w+ ){1,2}roof|roof.*replac/),
    createRule("shingle_repair", "missing shingles", 3, /shingle|slate/),
    createRule("roof_leak", "leaking roof", 3, /roof.*leak|leak.*roof|(leak|drip|water|stain).*rain|rain.*(leak|drip|ceiling)/),
  ],
  flooring: [
    createRule("floor_refinishing", "worn wood floor", 16, /refinish|sand\w* (\w+ ){0,2}floor|floor.*(scratch|sand)/),
    createRule("vinyl_or_laminate", "vinyl or laminate to lay", 8, /vinyl|laminate|linoleum/),
    createRule("hardwood_floor", "hardwood floor work", 16, /hardwood|floorboard|oak floor|parquet/),
    createRule("carpet_fitting", "carpet to fit", 5, /(new|lay|replace|install|stretch)\w* (\w+ )?carpet/),
    createRule("tiling", "tile work", 6, /til(e|ing)|grout|backsplash/),
  ],
  appliance_repair: [
    createRule("refrigerator", "refrigerator fault", 1.5, /fridge|refrigerator|freezer|ice maker/),
    createRule("dishwasher", "dishwasher fault", 1.5, /dishwasher/),
    createRule("washing_machine", "washing machine fault", 1.5, /washing machine|washer/),
    createRule("dryer", "dryer fault", 1.5, /dryer/),
    createRule("oven_or_stove", "oven or stove fault", 1.5, /oven|stove|cooktop|burner/),
  ],
  cleaning: [
    createRule("junk_removal", "junk to haul away", 2, /junk|haul|get rid of/),
    createRule("pressure_washing", "surfaces to pressure wash", 3, /(pressure|power).?wash|algae/),
    createRule("move_out_cleaning", "move-out cleaning", 5, /mov(e|ing).?(out|in)\b|end of (the )?lease/),
    createRule("carpet_cleaning", "stained carpet", 2, /(carpet|rug).*(stain|clean|smell)|(stain|clean|spill).*(carpet|rug)/),
    createRule("window_cleaning", "dirty windows", 2, /window.*(clean|wash|dirty|streak)|(clean|wash|dirty).*window/),
    createRule("house_cleaning", "house cleaning", 3, /(deep|spring|weekly|house|apartment) clean|clean (\w+ ){1,2}(house|home|apartment)|maid/),
  ],
  masonry: [
    createRule("chimney_repair", "damaged chimney", 6, /chimney|fireplace/),
    createRule("retaining_wall", "retaining wall work", 16, /retaining/),
    createRule("foundation_repair", "cracked foundation", 8, /foundation/),
    createRule("patio_or_walkway", "patio or walkway work", 16, /patio|paver|walkway|flagstone/),
    createRule("concrete_work", "cracked concrete", 8, /concrete|(driveway|sidewalk).*crack|crack.*(driveway|sidewalk)/),
    createRule("brick_repair", "damaged brickwork", 6, /brick|mortar|repoint/),
  ],
};
